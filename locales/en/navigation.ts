export const navigation = {
  sections: 'Sections',
  lessons: 'Lessons',
  categories: 'Categories',
  cards: 'Cards',
  results: 'Results',
  share: 'Share',
  settings: 'Settings',
  studentMode: 'Student mode',
  add: 'Add',
  addLesson: 'Add a new lesson',
  addCategory: 'Add a new category',
  addCard: 'Add a new card',
  notFound: {
    title: "We can't find that",
    message: 'It may have been deleted, or the link may be wrong.',
    goHome: 'Go to lessons',
  },
} as const;
