import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { confirmAction } from '../../../components/sheet/confirmAction';
import { MenuSheet } from '../../../components/sheet/MenuSheet';
import { showToast } from '../../../components/toast';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useArchiveCourse, useDeleteCourse, usePublishCourse } from '../../../services/courses';
import type { CourseDefinition } from '../../../services/generated/api';
import { useAction } from '../../common/useAction';
import { useAppNavigation } from '../../routes';

export function PublishButton({ course }: { course: CourseDefinition }) {
  const publishCourse = usePublishCourse();
  const action = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Publish ${course.title}?`,
      message: 'Everyone it is for is notified and can start at once. You can still edit it afterwards.',
      confirmLabel: 'Publish',
    });
    if (!isConfirmed) return;
    await publishCourse.mutateAsync(course.id);
    showToast('Course published');
  });
  return (
    <Button
      label={course.status === 'draft' ? 'Publish course' : 'Publish again'}
      icon="paper-plane-outline"
      isDisabled={course.modules.length === 0}
      {...action}
    />
  );
}

export function CourseMenuButton({ course }: { course: CourseDefinition }) {
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const archiveCourse = useArchiveCourse();
  const deleteCourse = useDeleteCourse();

  const archiveAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Archive ${course.title}?`,
      message:
        'Nobody can take it any more, and onboarding steps that wait for it are waived. It stays on the record of those who finished it.',
      confirmLabel: 'Archive',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await archiveCourse.mutateAsync(course.id);
    showToast('Course archived');
  });
  const deleteAction = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Delete ${course.title}?`,
      message: 'Its modules and uploaded files are deleted for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCourse.mutateAsync(course.id);
    showToast('Draft deleted');
    navigation.goBack();
  });

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={menu.open} />
      {menu.isOpen && (
        <MenuSheet
          title={course.title}
          onClose={menu.close}
          items={[
            course.modules.length > 0 && {
              label: 'Preview',
              detail: 'See it as a learner does',
              icon: 'eye-outline',
              onPress: () => navigation.navigate('Course', { courseId: course.id }),
            },
            course.status === 'published' && {
              label: 'Archive course',
              icon: 'archive-outline',
              tone: 'red',
              onPress: archiveAction.onPress,
            },
            course.status === 'draft' && {
              label: 'Delete draft',
              icon: 'trash-outline',
              tone: 'red',
              onPress: deleteAction.onPress,
            },
          ]}
        />
      )}
    </>
  );
}
