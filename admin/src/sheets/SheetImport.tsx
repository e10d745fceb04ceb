import {
  describeSheet,
  detectLayout,
  layoutProblems,
  openSheets,
  sheetFromText,
  type Fields,
  type Layout,
  type Sheet,
} from '@elevenfold/core/sheets';
import { useMemo, useState, type ReactNode } from 'react';
import { SelectField } from '../components/Field';
import { ColumnMapper } from './ColumnMapper';
import { UploadBox, type UploadWording } from './UploadBox';
import { useUpload } from './useUpload';

/** A sheet whose columns are settled. `onDone` forgets what was pasted. */
export interface MappedSheet {
  sheet: Sheet;
  layout: Layout;
  onDone: () => void;
}

interface Props extends UploadWording {
  draftKey: string;
  fields: Fields;
  children: (mapped: MappedSheet) => ReactNode;
}

const READERS = { fromText: (text: string) => [sheetFromText(text)], fromBytes: openSheets };

/** The steps that squads and points share: a file or a paste, a choice of sheet, and its columns. */
export function SheetImport({ draftKey, fields, children, ...wording }: Props) {
  const upload = useUpload(draftKey, READERS);
  const { content: sheets, edition } = upload;
  const descriptions = useMemo(() => (sheets && sheets.length > 1 ? sheets.map(describeSheet) : null), [sheets]);
  const [sheetName, setSheetName] = useState('');
  const sheet = descriptions ? sheets?.find(({ name }) => name === sheetName) : sheets?.[0];

  // A mapping holds while a pasted row is corrected, and lapses with another file, sheet or header.
  const detected = useMemo(() => sheet && detectLayout(sheet), [sheet]);
  const source = JSON.stringify([edition, sheet?.name, detected]);
  const [mapping, setMapping] = useState<{ source: string; layout: Layout }>();
  const layout = mapping?.source === source ? mapping.layout : detected;
  const problems = sheet && layout ? layoutProblems(sheet, layout, fields) : [];

  return (
    <>
      <UploadBox upload={upload} {...wording}>
        {descriptions && (
          <SelectField label="Sheet" value={sheet?.name ?? ''} onChange={setSheetName}>
            <option value="">Choose one of {descriptions.length} sheets</option>
            {sheets?.map(({ name }, index) => (
              <option key={name} value={name}>
                {name} ({descriptions[index]})
              </option>
            ))}
          </SelectField>
        )}
      </UploadBox>
      {sheet && layout && (
        <div key={source} className="stack">
          <ColumnMapper
            {...{ sheet, layout, fields, problems }}
            onChange={(next) => setMapping({ source, layout: next })}
          />
          {problems.length === 0 && children({ sheet, layout, onDone: () => upload.setText(null) })}
        </div>
      )}
    </>
  );
}
