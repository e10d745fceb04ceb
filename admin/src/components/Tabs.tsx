import { Link } from 'wouter';

interface Props<Key extends string> {
  label: string;
  look?: 'tabs' | 'pills';
  /** Each tab leads to its key under this path. */
  base: string;
  names: Record<Key, string>;
  current: string;
  counts?: Partial<Record<Key, number>>;
}

export const Tabs = <Key extends string>({ label, look = 'tabs', base, names, current, counts }: Props<Key>) => (
  <nav aria-label={label} className={look}>
    {(Object.keys(names) as Key[]).map((key) => (
      <Link key={key} to={`${base}/${key}`} replace aria-current={key === current && 'page'}>
        {names[key]} {counts?.[key] !== undefined && <b>{counts[key]}</b>}
      </Link>
    ))}
  </nav>
);
