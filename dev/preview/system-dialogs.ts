/** Covers the app with `content` and resolves when the user closes it. */
function showDialog(content: HTMLElement): Promise<void> {
  const dialog = document.createElement("dialog");
  dialog.style.cssText =
    "display:flex;flex-direction:column;width:100%;height:100%;max-width:none;max-height:none;" +
    "padding:0;border:0;font:16px system-ui";
  const closeButton = document.createElement("button");
  closeButton.textContent = "Return to Dearday";
  closeButton.style.cssText = "padding:16px;border:0;font:inherit;font-weight:600;text-align:left";
  closeButton.onclick = () => dialog.close();
  dialog.append(closeButton, content);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
  });
}

export function showInAppBrowser(url: string): Promise<void> {
  const frame = document.createElement("iframe");
  frame.title = "In-app browser";
  frame.src = url;
  frame.style.cssText = "flex:1;border:0";
  return showDialog(frame);
}

// react-native-web derives AppState from the document's visibility.
function setVisibilityState(value: DocumentVisibilityState): void {
  Object.defineProperty(document, "visibilityState", { value, configurable: true });
  document.dispatchEvent(new Event("visibilitychange"));
}

/** Keeps the app in the background until the user closes `message`. */
export function simulateOtherApp(message: string): void {
  const paragraph = document.createElement("p");
  paragraph.textContent = message;
  paragraph.style.cssText = "margin:auto;padding:24px;text-align:center";
  setVisibilityState("hidden");
  void showDialog(paragraph).then(() => setVisibilityState("visible"));
}
