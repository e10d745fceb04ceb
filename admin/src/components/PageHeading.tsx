import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { Icon } from './Icon';

interface Props {
  title: string;
  back?: string;
  /** Goes at the end of the title's line. */
  children?: ReactNode;
}

export const PageHeading = ({ title, back, children }: Props) => (
  <div className="page-heading">
    <title>{`${title} · Elevenfold staff`}</title>
    {back && (
      <Link to={back} className="icon-button" aria-label="Back">
        <Icon name="back" />
      </Link>
    )}
    <h1>{title}</h1>
    {children}
  </div>
);
