import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/screen/Screen';
import { useDevice } from '../../../device/DeviceContext';
import type { PickedFile } from '../../../device/FileAccess';
import type { ImportResult } from '../../../services/generated/api';
import { useAction } from '../../common/useAction';
import { ImportPreviewView } from './ImportPreviewView';
import { ImportResultView } from './ImportResultView';

/** Android's file providers report CSV under several types. */
const MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export function PeopleImportScreen() {
  const { files } = useDevice();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  useEffect(() => (file ? () => files.releaseFile(file) : undefined), [file, files]);
  const pickAction = useAction(async () => {
    const pickedFile = await files.pickFile(MIME_TYPES);
    if (pickedFile) setFile(pickedFile);
  });

  if (result) return <ImportResultView result={result} />;
  if (file)
    return (
      <ImportPreviewView key={file.uri} file={file} onPickFile={pickAction.onPress} onImported={setResult} />
    );
  return (
    <Screen
      title="Import people"
      footer={<Button label="Choose a file" icon="folder-open-outline" {...pickAction} />}
    >
      <EmptyState
        icon="cloud-upload-outline"
        title="Bring your spreadsheet"
        message="A CSV or Excel file with headings and a row for each person, up to 10,000."
      />
      <ListCard>
        <ListRow
          title="Use the file you have"
          detail="Only a name is required"
          leading={<IconBox icon="grid-outline" tone="sky" />}
        />
        <ListRow
          title="Check it first"
          detail="Nothing is saved until you confirm"
          leading={<IconBox icon="eye-outline" tone="amber" />}
        />
        <ListRow
          title="Import again any time"
          detail="People already here are updated"
          leading={<IconBox icon="sync-outline" tone="green" />}
        />
      </ListCard>
    </Screen>
  );
}
