import {createProgram} from './program';
import {tell} from './terminal';

// A reader such as `head` may close the pipe before the results end.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') {
    tell(`error: ${error.message}`);
  }
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

createProgram()
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) => {
    // A refused connection to a name with several addresses has a code and no message.
    tell(`error: ${error.message || error.code}`);
    process.exitCode = 1;
  });
