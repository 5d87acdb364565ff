export const NoticeMatches = () => null;
