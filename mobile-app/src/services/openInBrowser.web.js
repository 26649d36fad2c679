// expo-linking would load the link in the app's own tab, and so stop a trip that is being recorded.
export default async function openInBrowser(url) {
  window.open(url, '_blank', 'noopener,noreferrer');
}
