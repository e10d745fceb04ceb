import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** The card is all that the page shows. */
  main?: boolean;
  children: ReactNode;
}

export const EmptyCard = ({ icon, title, main, children }: Props) => (
  <div className="card empty">
    <Icon name={icon} />
    {main ? <h1>{title}</h1> : <h2>{title}</h2>}
    {children}
  </div>
);
