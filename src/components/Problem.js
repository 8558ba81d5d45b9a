import useAnnouncement from '../hooks/useAnnouncement.js';
import { failureText } from '../utils/failures.js';
import Note from './Note.js';

// What went wrong, as `text` or as the `failure` of a request. Nothing is drawn without either.
const Problem = ({ failure, text = failure && failureText(failure), style }) => {
  useAnnouncement(text);
  return text ? <Note role="alert" icon="alert-circle-outline" tone="danger" text={text} style={style} /> : null;
};

export default Problem;
