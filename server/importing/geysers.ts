import type {Geyser} from '../../models/geyser';
import {wholeSecond} from '../../models/time';
import {geyserIdOf, nameKey} from '../../rules/geyserNames';
import {saveGeysers} from '../database/geysers';
import {quoted} from '../files/cells';
import {type FileGeyser, readGeysers} from '../files/geysers';
import {RowProblem} from '../files/rows';
import {readCatalogue} from './catalogue';
import {type Importer, runImport} from './runImport';

const UNNAMED_AREA = 'Other areas';

/** A known geyser keeps its id and spelling, and takes the file's position. */
function merged(
  listed: FileGeyser,
  known: Geyser | undefined,
): Omit<Geyser, 'updatedAt'> {
  return {
    id: geyserIdOf(listed.name),
    name: listed.name,
    hasNpsPrediction: false,
    isActive: false,
    ...known,
    area: listed.area || known?.area || UNNAMED_AREA,
    lat: listed.lat,
    lon: listed.lon,
  };
}

export const importGeysers: Importer = async (store, path, options = {}) => {
  const catalogue = await readCatalogue(store.db);
  const seen = new Set<string>();
  return runImport(store, options, {
    rows: readGeysers(path, options),
    prepare(listed) {
      const known = catalogue.find(listed.name);
      const geyser = {
        ...merged(listed, known),
        updatedAt: wholeSecond(store.now()),
      };
      const key = nameKey(geyser.id);
      if (seen.has(key)) {
        throw new RowProblem(
          `An earlier row already lists ${quoted(geyser.name)}.`,
        );
      }
      seen.add(key);
      return {geyser, known};
    },
    async save(items) {
      const changed = items.filter(
        ({geyser, known}) =>
          geyser.area !== known?.area ||
          geyser.lat !== known.lat ||
          geyser.lon !== known.lon,
      );
      if (!options.dryRun && changed.length > 0) {
        await store.commit(commit =>
          saveGeysers(
            commit,
            changed.map(({geyser}) => geyser),
          ),
        );
      }
      const updated = changed.filter(({known}) => known).length;
      return {added: changed.length - updated, updated};
    },
  });
};
