import { useStore } from '../state/store';
import { toast } from '../state/toast';

export function Toast() {
  const message = useStore(toast);
  return (
    <div role="status" className="toast">
      {message && <p>{message}</p>}
    </div>
  );
}
