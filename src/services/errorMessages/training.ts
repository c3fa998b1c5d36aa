export const TRAINING_ERROR_MESSAGES = {
  media_link_invalid: 'This link has expired. Open the module again.',
  course_not_assigned: 'This course is not part of your training any more.',
  course_changed: 'Someone has just changed this course. Go back and open it again.',
  course_not_draft: 'Only a draft can be deleted. Archive this course instead.',
  course_not_published: 'This course is not published. Choose another, or publish it first.',
  course_empty: 'Add at least one module first.',
  quiz_not_passed: 'Pass the quiz first.',
};
