import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TEMPLATE_NAMES, type TemplateName } from '../../lib/projects/project-templates';
import { Card } from '../ui/Card';
import { RadioRow } from '../ui/RadioRow';
import { Section } from '../ui/Section';

const TEMPLATE_TEXTS: Record<TemplateName, { title: string; detail: string }> = {
  blank: { title: 'Blank', detail: 'index.php and composer.json' },
  'web-app': { title: 'Web app', detail: 'A page of notes on SQLite' },
  library: { title: 'Library', detail: 'A class and its test' },
};

interface TemplateChoiceProps {
  value: TemplateName;
  onChange: (value: TemplateName) => void;
}

export function TemplateChoice({ value, onChange }: TemplateChoiceProps): ReactElement {
  return (
    <Section title="Template">
      <View role="radiogroup" aria-label="Template">
        <Card>
          {TEMPLATE_NAMES.map((name) => (
            <RadioRow
              key={name}
              {...TEMPLATE_TEXTS[name]}
              isSelected={name === value}
              onSelect={() => onChange(name)}
            />
          ))}
        </Card>
      </View>
    </Section>
  );
}
