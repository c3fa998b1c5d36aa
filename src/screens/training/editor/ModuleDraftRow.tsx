import { IconBox } from '../../../components/IconBox';
import { ListRow } from '../../../components/ListRow';
import { formatFileSize } from '../../../utils/files';
import { joinDetails } from '../../../utils/text';
import type { ModuleDraft } from '../../../validators/training';
import { describeModule, getModuleFormat } from '../courseDisplay';

export function ModuleDraftRow({ module }: { module: ModuleDraft }) {
  const { icon, tone } = getModuleFormat(module);
  return (
    <ListRow
      title={module.title}
      detail={joinDetails(
        describeModule(module, module.questions.length),
        module.media && formatFileSize(module.media.size),
      )}
      leading={<IconBox icon={icon} tone={tone} />}
    />
  );
}
