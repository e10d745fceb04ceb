import { useMutation } from '@tanstack/react-query';
import { navigate } from 'wouter/use-hash-location';
import { createFixture } from '../api/desk';
import { PageHeading } from '../components/PageHeading';
import { useDraft } from '../state/drafts';
import { showSaved } from '../state/queries';
import { showToast } from '../state/toast';
import { FixtureForm } from './fixture/FixtureForm';
import { deskPath } from './useMatch';

export function NewFixturePage() {
  const [draft, setDraft] = useDraft('fixture/new', {});
  const creating = useMutation({
    mutationFn: createFixture,
    async onSuccess(created) {
      await showSaved(['match', created.match.id], created);
      setDraft(null);
      showToast('Fixture created');
      navigate(deskPath(created.match, 'squad'), { replace: true });
    },
  });
  return (
    <>
      <PageHeading title="New fixture" back="/desk" />
      <FixtureForm draft={draft} onDraft={setDraft} saving={creating} onSave={(fixture) => creating.mutate(fixture)} />
    </>
  );
}
