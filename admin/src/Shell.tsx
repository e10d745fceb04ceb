import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactNode } from 'react';
import { Link, useLocation } from 'wouter';
import mark from '../../assets/mark.svg';
import { fetchAccount, signOut } from './api/account';
import { EmptyCard } from './components/EmptyCard';
import { Loaded } from './components/Loaded';
import { Failure } from './components/Notice';
import { Toast } from './components/Toast';

const PAGES = [
  { label: 'Match desk', root: '/desk', to: '/desk' },
  { label: 'Editors’ page', root: '/editors', to: '/editors/prime' },
];

export function Shell({ children }: { children: ReactNode }) {
  const [location] = useLocation();
  const account = useQuery({ queryKey: ['account'], queryFn: fetchAccount });
  const leaving = useMutation({ mutationFn: signOut });
  const main = useRef<HTMLElement>(null);
  useEffect(() => {
    scrollTo(0, 0);
    main.current?.focus({ preventScroll: true });
  }, [location]);

  return (
    <>
      <header className="masthead">
        <div>
          <p className="wordmark">
            <img src={mark} alt="" width={30} height={30} />
            Elevenfold <span>Staff</span>
          </p>
          <nav aria-label="Pages">
            {PAGES.map(({ label, root, to }) => (
              <Link key={root} to={to} aria-current={location.startsWith(root) && 'page'}>
                {label}
              </Link>
            ))}
          </nav>
          <button type="button" disabled={leaving.isPending} onClick={() => leaving.mutate()}>
            Sign out
          </button>
        </div>
      </header>
      <main ref={main} tabIndex={-1} className="page stack">
        <Failure error={leaving.error} />
        <Loaded query={account}>
          {({ isEditor, email }) =>
            isEditor ? (
              children
            ) : (
              <EmptyCard icon="lock" title="This account is not an editor" main>
                <p>Ask whoever runs the server to make {email} an editor, or sign out and use another address.</p>
              </EmptyCard>
            )
          }
        </Loaded>
        <Toast />
      </main>
    </>
  );
}
