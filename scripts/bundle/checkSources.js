const TOOLING = /^(dev|test|bench)\//;

// Throws if the files in a bundle, by their paths from the root, are not fit for a release.
const checkSources = (sources) => {
  const tooling = sources.filter((source) => TOOLING.test(source));
  if (tooling.length > 0) {
    throw new Error(`The release bundle holds dev tooling: ${tooling.join(', ')}`);
  }
};

export default checkSources;
