import { execFile } from 'node:child_process';

// Runs a script of this project as an operator would, from the folder `cwd`.
const npmRun = (script, words, { cwd, env } = {}) => new Promise((resolve) => {
  execFile(
    'npm',
    ['run', '--silent', '--prefix', process.cwd(), script, '--', ...words],
    { cwd, env: { ...process.env, METADATA_SERVER_DETECTION: 'none', npm_config_update_notifier: 'false', ...env } },
    (error, stdout, stderr) => resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
  );
});

export default npmRun;
