import { isCancel } from 'axios';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useFileUpload } from '../../../services/files';
import { uploadMedia } from '../../../services/generated/api';
import { mediaModuleFormSchema } from '../../../validators/training';
import { useApiForm } from '../../common/useApiForm';
import { MediaField } from './MediaField';
import type { ModuleSheetProps } from './moduleSheetProps';

export function MediaModuleSheet({ module, onSave, onClose }: ModuleSheetProps) {
  const upload = useFileUpload(uploadMedia);
  const form = useApiForm({
    schema: mediaModuleFormSchema,
    defaultValues: { title: module.title, file: module.media },
    onSubmit: async ({ title, file }) => {
      const media = 'key' in file ? file : await upload.sendFile(file);
      onSave({ ...module, title, media, mediaKey: media.key });
    },
  });
  const kind = module.kind === 'doc' ? 'doc' : 'video';
  return (
    <FormSheet
      title={kind === 'doc' ? 'Document' : 'Video or audio'}
      form={{ ...form, errorMessage: isCancel(form.submitError) ? undefined : form.errorMessage }}
      submitLabel={module.title ? 'Update module' : 'Add to course'}
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label="Module title" returnKeyType="done" />
      <MediaField control={form.control} name="file" label="File" kind={kind} upload={upload} />
    </FormSheet>
  );
}
