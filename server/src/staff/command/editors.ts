import { emailSchema } from '@elevenfold/core/api/auth';
import { eq } from 'drizzle-orm';
import { editors } from '../../account/tables';
import { checked, record } from '../../desk/change';
import { withDesk } from './database';
import { CommandError } from './errors';

export function grantEditor(address: string): Promise<void> {
  const email = checked(emailSchema, address);
  return withDesk(async (desk) => {
    const added = await desk.db.insert(editors).values({ email }).onConflictDoNothing().returning();
    if (added.length === 0) return [`${email} is already an editor.`];
    await record(desk, 'Made someone an editor');
    return [`${email} is now an editor, and can sign in at /admin/.`];
  });
}

export function revokeEditor(address: string): Promise<void> {
  const email = checked(emailSchema, address);
  return withDesk(async (desk) => {
    const removed = await desk.db.delete(editors).where(eq(editors.email, email)).returning();
    // A mistyped address must not look like success, since the real editor would keep access.
    if (removed.length === 0) throw new CommandError(`${email} is not an editor, so nothing changed.`);
    await record(desk, 'Removed an editor');
    return [`${email} is no longer an editor.`];
  });
}
