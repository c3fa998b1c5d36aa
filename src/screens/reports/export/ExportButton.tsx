import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useColors } from '../../../theme/ThemeContext';
import { SIZES } from '../../../theme/tokens';
import { useAction } from '../../common/useAction';
import type { ReportFilters } from '../reportFilters';
import { useReportSharing } from './useReportSharing';

interface ExportButtonProps {
  filters: ReportFilters;
  /** Makes it a full button instead of a header icon. */
  label?: string;
  isDisabled?: boolean;
}

export function ExportButton({ filters, label, isDisabled }: ExportButtonProps) {
  const colors = useColors();
  const menu = useDisclosure();
  const { title, shareCsv, sharePdf } = useReportSharing(filters);
  const employeeCsvAction = useAction(() => shareCsv('employee'));
  const dayCsvAction = useAction(() => shareCsv('day'));
  const pdfAction = useAction(sharePdf);
  const isLoading = employeeCsvAction.isLoading || dayCsvAction.isLoading || pdfAction.isLoading;

  const iconButton = isLoading ? (
    <ActivityIndicator aria-label="Exporting" color={colors.accent} style={styles.spinner} />
  ) : (
    <IconButton icon="share-outline" label="Export" isDisabled={isDisabled} onPress={menu.open} />
  );
  return (
    <>
      {label ? (
        <Button label={label} icon="share-outline" isLoading={isLoading} onPress={menu.open} />
      ) : (
        iconButton
      )}
      {menu.isOpen && (
        <MenuSheet
          title="Export"
          subtitle={title}
          onClose={menu.close}
          items={[
            {
              label: 'CSV per employee',
              detail: 'One row each, for your payroll system',
              icon: 'people-outline',
              tone: 'green',
              onPress: employeeCsvAction.onPress,
            },
            {
              label: 'CSV per day',
              detail: 'One row for each person and day',
              icon: 'calendar-outline',
              tone: 'sky',
              onPress: dayCsvAction.onPress,
            },
            {
              label: 'PDF',
              detail: 'With totals, to print or file',
              icon: 'document-text-outline',
              tone: 'pink',
              onPress: pdfAction.onPress,
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { width: SIZES.touchTarget } });
