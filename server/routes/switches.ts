import type {Api} from '../http/api';
import {type StandIn, switchesSchema} from '../standIn';

const PATH = '/stand-in';
const response = {200: switchesSchema};

export function addSwitchRoutes(app: Api, standIn: StandIn): void {
  app.get(
    PATH,
    {schema: {summary: "The stand-in's switches", response}},
    async () => standIn.switches,
  );

  app.route({
    method: ['POST', 'PATCH'],
    url: PATH,
    schema: {
      summary: 'Set some of the switches',
      body: switchesSchema.partial(),
      response,
    },
    async handler({body}) {
      standIn.set(body);
      return standIn.switches;
    },
  });

  app.delete(
    PATH,
    {schema: {summary: 'Turn every fault off', response}},
    async () => {
      standIn.reset();
      return standIn.switches;
    },
  );
}
