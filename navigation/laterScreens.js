// Every screen but Home. Each is required when first shown, so that only then does its code run.
export default {
  Calendar: () => require('../screens/CalendarScreen.js'),
  Campaign: () => require('../screens/CampaignScreen.js'),
  Endless: () => require('../screens/EndlessScreen.js'),
  Board: () => require('../screens/BoardScreen.js'),
  Lesson: () => require('../screens/LessonScreen.js'),
  Stats: () => require('../screens/StatsScreen.js'),
  Premium: () => require('../screens/PremiumScreen.js'),
  Settings: () => require('../screens/SettingsScreen.js'),
};
