import { createLocalNotifier } from "./notifier.local";

// A page cannot notify once it is closed without a push service, so reminders stay on their screen.
export const createNotifier = () => createLocalNotifier({ permission: "unavailable" });
