// react-native-web has no announcements, so they go through a live region that takes no room.
const region = document.createElement('div');
region.setAttribute('aria-live', 'polite');
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export const announce = (text) => {
  region.textContent = text;
};
