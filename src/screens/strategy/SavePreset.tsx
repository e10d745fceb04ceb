import { presetSchema, type Plan } from '@elevenfold/core';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { NameSheet } from '../../components/NameSheet';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../hooks/useToast';

export function SavePreset({ plan }: { plan: Plan }) {
  const { account } = useSession().workspace;
  const { toast } = useToast();
  const [naming, setNaming] = useState(false);
  const save = (name: string) => {
    account.savePreset(name, plan);
    toast(`“${name}” is now under Quick start`);
  };
  return (
    <>
      <Button look="secondary" icon="bookmark-outline" label="Save as a preset" onPress={() => setNaming(true)} />
      {naming && (
        <NameSheet
          title="New preset"
          text="It carries the split, credits, engine and count to any match."
          name=""
          schema={presetSchema.shape.name}
          onSave={save}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
