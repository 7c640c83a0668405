import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import { PickerField } from '../ui/PickerField';

interface RuntimePickerProps {
  value: string;
  onChange: (version: string) => void;
}

export function RuntimePicker(props: RuntimePickerProps): ReactElement {
  const { installedVersions } = useStore(useServices().runtimes.store);
  const options = installedVersions.map((version) => ({ value: version, label: `PHP ${version}` }));
  return <PickerField {...props} label="PHP version" options={options} />;
}
