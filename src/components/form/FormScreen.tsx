import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Column } from '../Layout';
import { Screen } from '../screen/Screen';
import type { ScreenFrameProps } from '../screen/ScreenFrame';
import { confirmDiscard } from '../sheet/confirmAction';
import { FormFooter, type FormFooterProps } from './FormFooter';

/** A long form. Leaving with unsaved input asks first, except from the form's own submit handler. */
export function FormScreen({
  form,
  submitLabel,
  children,
  ...screenProps
}: ScreenFrameProps & FormFooterProps) {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, ({ data }) => {
    const permission = form.isSubmitting ? Promise.resolve(true) : confirmDiscard();
    void permission.then((canLeave) => canLeave && navigation.dispatch(data.action));
  });
  return (
    <Screen {...screenProps} footer={<FormFooter form={form} submitLabel={submitLabel} />}>
      <Column gap="lg">{children}</Column>
    </Screen>
  );
}
