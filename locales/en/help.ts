export const help = {
  title: 'Help',
  description: 'Making, sending and receiving lessons, and more',
  topics: {
    making: {
      question: 'How do I make a lesson?',
      answer:
        'On Lessons, start a lesson and choose “New category”. Name it, choose “Add pictures” and pick them all at once. Save, and do the same for a second category. Then save the lesson and switch to Student mode to play.',
    },
    drafts: {
      question: "Why can't a student see a lesson?",
      answer:
        'A lesson is a draft while a category is empty or a card is in two of its categories. Open it to see what to fix. With several students, also check their assigned lessons in Settings.',
    },
    sending: {
      question: 'How do I send a lesson?',
      answer:
        'Open Share and choose “Export lessons”. You get one file, pictures included, to send by email or chat or to save to your cloud drive. It never holds students, results or your PIN, so a family sets up a switch or other access settings on their own device.',
    },
    receiving: {
      question: 'How do I open a file I was sent?',
      answer:
        'Tap the file in your email or chat, or save it and choose “Import a file” (“Add lessons” in Student mode). After practice, “Send results” makes a file for the teacher, who opens it the same way.',
    },
    switches: {
      question: 'How do I set up a switch?',
      answer:
        'Connect the switch as a keyboard. In Settings, open “Access settings” and choose one switch or two. If you have none, the whole screen can be the switch. Choose “Try it” to find the right speed.',
    },
    backups: {
      question: 'How do I keep my work safe?',
      answer:
        'Everything is only on this device. Now and then, open Share, choose “Back up everything” and keep the file somewhere else. On a new device, “Import a file” brings back everything but the PIN.',
    },
  },
} as const;
