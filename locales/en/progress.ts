export const progress = {
  lastPractice: 'Last practice: {{day}}',
  trends: {
    improving: 'Improving',
    steady: 'Steady',
    declining: 'Slipping',
    unknown: 'Too early for a trend',
  },
  period: { label: 'Period', week: '7 days', month: '30 days', quarter: '90 days', all: 'All' },
  goal: {
    title: 'Goal',
    explanation:
      "This student's goal applies to each lesson. Only first answers without help count.",
    accuracy: 'Correct answers',
    sessionCount: 'Sessions in a row',
    differentDays: 'On different days',
    differentDaysDescription: 'Sessions on the same day count once',
    sessions: {
      summary_one: '{{percent}}% in {{count}} session',
      summary_other: '{{percent}}% in {{count}} sessions in a row',
      met_one: 'Goal met: {{count}} session',
      met_other: 'Goal met: {{count}} sessions in a row',
      notMet_one: 'Towards the goal: {{runLength}} of {{count}} session',
      notMet_other: 'Towards the goal: {{runLength}} of {{count}} sessions',
    },
    days: {
      summary_one: '{{percent}}% on {{count}} day',
      summary_other: '{{percent}}% in sessions in a row on {{count}} different days',
      met_one: 'Goal met on {{count}} day',
      met_other: 'Goal met on {{count}} different days',
      notMet_one: 'Towards the goal: {{runLength}} of {{count}} day',
      notMet_other: 'Towards the goal: {{runLength}} of {{count}} days',
    },
    metEarlier: 'Goal met on {{date}}, now {{runLength}} of {{total}}',
    metInLessons: 'Goal met in {{metCount}} of {{total}} lessons',
  },
  figures: {
    latest: 'Latest',
    sessions: 'Sessions',
    perCard: 'Per card',
    perCardSwitch: 'Per card, switch',
  },
  chart: {
    description_one:
      'Chart of answers correct without help. {{count}} session: {{latest}}%. Goal {{goal}}%. Guessing scores about {{chance}}%.',
    description_other:
      'Chart of answers correct without help. {{count}} sessions, from {{first}}% to {{latest}}%. Lowest {{lowest}}%, highest {{highest}}%. Goal {{goal}}%. Guessing scores about {{chance}}%.',
    meetsGoal: 'At goal',
    belowGoal: 'Not yet',
    goal: 'Goal {{percent}}%',
    chance: 'Guessing {{percent}}%',
    prompted: 'With help',
    point: '{{percent}}%, {{correct}} of {{total}} correct',
    pointWithHelp: '{{percent}}%, {{correct}} of {{total}} correct, {{promptedCount}} with help',
    singlePosition: 'All in one position',
    previous: 'Previous session',
    next: 'Next session',
  },
  empty: {
    title: 'Nothing to chart',
    message:
      "There is no finished session in this period. Sessions that stopped early or were left out don't count.",
    showSessions: 'Show sessions',
  },
  mixUps: {
    title: 'Mix-ups',
    none: 'No mix-ups in this period.',
    commonest_one: '{{correct}} went in {{chosen}} once.',
    commonest_other: 'Most often, {{correct}} went in {{chosen}} ({{count}} times).',
    chose: 'Chose',
    row: '{{category}} cards: {{choices}}',
    cell: '{{total}} in {{category}}',
  },
  hardestCards: { title: 'Hardest cards', missed: 'Missed {{missCount}} of {{attemptCount}}' },
  positionBias: {
    first: 'Favours the first position',
    second: 'Favours the second position',
    third: 'Favours the third position',
    fourth: 'Favours the fourth position',
    message:
      "{{choiceCount}} of the {{opportunityCount}} cards that belonged somewhere else went there. Shuffling the targets, in the lesson's teaching options, shows whether the place or the category is the draw.",
  },
} as const;
