// iOS 26 goes back on a swipe from anywhere, which would take over the charts and the swipeable rows.
export const stackProps = { screenOptions: { headerShown: false, fullScreenGestureEnabled: false } };
