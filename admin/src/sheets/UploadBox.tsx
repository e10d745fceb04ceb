import { MAX_FILE_MB } from '@elevenfold/core/sheets';
import type { ReactNode } from 'react';
import { Field } from '../components/Field';
import { Icon, IconButton } from '../components/Icon';
import { Failure } from '../components/Notice';
import type { Upload } from './useUpload';

export interface UploadWording {
  title: string;
  hint: string;
  pasteLabel: string;
  example: string;
}

type Props<Content> = UploadWording & { upload: Upload<Content>; children?: ReactNode };

export const UploadBox = <Content,>({ upload, title, hint, pasteLabel, example, children }: Props<Content>) => (
  <section className="card stack">
    <h2>{title}</h2>
    <p className="detail">
      {hint} A file can be up to {MAX_FILE_MB} MB.
    </p>
    <div className="row">
      <label className="button file">
        <Icon name="upload" /> Choose a file
        <input
          type="file"
          accept=".csv,.tsv,.txt,.xlsx,text/*"
          onChange={({ target }) => {
            if (target.files?.[0]) upload.chooseFile(target.files[0]);
            // Lets the same file be chosen again once it has been corrected.
            target.value = '';
          }}
        />
      </label>
      <p role="status" className="grow detail">
        {upload.reading ? 'Reading…' : upload.fileName}
      </p>
      {upload.fileName && <IconButton icon="cross" label="Remove the file" onPress={upload.dropFile} />}
    </div>
    {!upload.fileName && (
      <Field label={pasteLabel}>
        {(field) => (
          <textarea
            {...field}
            rows={4}
            wrap="off"
            spellCheck={false}
            placeholder={example}
            value={upload.text}
            onChange={({ target }) => upload.setText(target.value)}
          />
        )}
      </Field>
    )}
    <Failure error={upload.error} />
    {children}
  </section>
);
