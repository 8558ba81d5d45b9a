export class MissingSettings extends Error {}

// `settings` maps each name in .env to its value.
const requireSettings = (settings) => {
  const missing = Object.keys(settings).filter((name) => !settings[name]);
  if (missing.length > 0) {
    throw new MissingSettings(`Set ${missing.join(', ')} in .env, then build the app again.`);
  }
};

export default requireSettings;
