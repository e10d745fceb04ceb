import {
  FIELD_NAMES,
  columnLetter,
  isEmptyRow,
  type Field,
  type Fields,
  type Layout,
  type Sheet,
} from '@elevenfold/core/sheets';
import { useState } from 'react';
import { SelectField } from '../components/Field';
import { Notice } from '../components/Notice';

const HEADER_CHOICES = 10;

interface Props {
  sheet: Sheet;
  layout: Layout;
  fields: Fields;
  problems: string[];
  onChange: (layout: Layout) => void;
}

const glimpse = (cells: (string | undefined)[]) => cells.filter(Boolean).slice(0, 3).join(', ').slice(0, 48);

/** Opens by itself when the sheet's columns could not be told. */
export function ColumnMapper({ sheet: { rows }, layout, fields, problems, onChange }: Props) {
  const [open, setOpen] = useState(problems.length > 0);
  const { headerRow, columns } = layout;
  const wanted = [...fields.required, ...fields.optional];
  const sample = rows
    .slice(Math.max(headerRow - 1, 0))
    .filter((cells) => !isEmptyRow(cells))
    .slice(0, HEADER_CHOICES);
  const width = Math.max(0, ...sample.map((cells) => cells.length));

  /** A column holds one field, so the field that had it gives it up. */
  function assign(field: Field, choice: string) {
    const column = choice === '' ? undefined : Number(choice);
    const holder = wanted.find((other) => column !== undefined && columns[other] === column);
    onChange({ headerRow, columns: { ...columns, ...(holder && { [holder]: undefined }), [field]: column } });
  }

  return (
    <details className="card" open={open} onToggle={({ currentTarget }) => setOpen(currentTarget.open)}>
      <summary>
        <b>Columns</b>{' '}
        <span className="detail">
          {wanted.flatMap((field) => (columns[field] === undefined ? [] : FIELD_NAMES[field])).join(', ')}
        </span>
      </summary>
      <div className="stack">
        {problems.length > 0 && (
          <Notice>
            {problems.join(' ')} {width > 0 && 'Choose the columns below.'}
          </Notice>
        )}
        <div className="columns">
          <SelectField
            label="Header row"
            value={headerRow}
            onChange={(row) => onChange({ columns, headerRow: Number(row) })}
          >
            <option value={0}>None: players start at the top</option>
            {rows.slice(0, Math.max(HEADER_CHOICES, headerRow)).map((cells, index) => (
              <option key={index} value={index + 1}>
                Row {index + 1}: {glimpse(cells)}
              </option>
            ))}
          </SelectField>
          {wanted.map((field) => (
            <SelectField
              key={field}
              label={`${FIELD_NAMES[field]} column`}
              value={columns[field] ?? ''}
              onChange={(choice) => assign(field, choice)}
            >
              <option value="">{fields.required.includes(field) ? 'Choose a column' : 'Not in this sheet'}</option>
              {Array.from({ length: width }, (_, column) => (
                <option key={column} value={column}>
                  {columnLetter(column)}: {glimpse(sample.map((cells) => cells[column]))}
                </option>
              ))}
            </SelectField>
          ))}
        </div>
      </div>
    </details>
  );
}
