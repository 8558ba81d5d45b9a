const episodeCountOf = (shows) => shows.reduce((count, { episodes = [] }) => count + episodes.length, 0);

export default episodeCountOf;
