import type { ReactElement, ReactNode } from 'react';
import type { Column } from '../../lib/databases/schema';
import type { TableBrowser } from '../../lib/databases/table-browser';
import { AsyncContent } from '../ui/AsyncContent';
import { Card } from '../ui/Card';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Tag } from '../ui/Tag';

function describeColumn({ type, isNullable, defaultValue }: Column): string {
  return [type || 'any type', !isNullable && 'not null', defaultValue && `default ${defaultValue}`]
    .filter(Boolean)
    .join(' · ');
}

export function TableStructure({ browser }: { browser: TableBrowser }): ReactElement {
  return (
    <AsyncContent loadValue={browser.readStructure} errorTitle="The structure did not load">
      {({ columns, indexes, foreignKeys }) => (
        <ScrollBody>
          <RowSection
            title="Columns"
            rows={columns.map((column) => ({
              title: column.name,
              detail: describeColumn(column),
              trailing: column.isPrimaryKey && <Tag label="Primary key" color="accentText" />,
            }))}
          />
          <RowSection
            title="Indexes"
            rows={indexes.map(({ name, columnList, isUnique }) => ({
              title: name,
              detail: columnList,
              trailing: isUnique && <Tag label="Unique" />,
            }))}
          />
          <RowSection
            title="Foreign keys"
            rows={foreignKeys.map(({ columnList, referencedTable, referencedColumnList }) => ({
              title: columnList,
              detail: `references ${referencedTable} (${referencedColumnList || 'primary key'})`,
            }))}
          />
        </ScrollBody>
      )}
    </AsyncContent>
  );
}

function RowSection({ title, rows }: { title: string; rows: ListRowProps[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={`${title} · ${rows.length}`}>
      <Card>
        {rows.map((row, index) => (
          <ListRow key={index} {...row} />
        ))}
      </Card>
    </Section>
  );
}
