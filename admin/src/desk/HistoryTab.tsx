import type { DeskMatch } from '@elevenfold/core/api/staff';
import { zonedTime } from '../time';

export const HistoryTab = ({ changes }: Pick<DeskMatch, 'changes'>) => (
  <ol className="card history" aria-label="Changes, newest first">
    {changes.map(({ id, at, by, summary }) => (
      <li key={id}>
        <b>{summary}</b>
        <p className="detail">By {by}</p>
        <p className="detail">{zonedTime(at)}</p>
      </li>
    ))}
  </ol>
);
