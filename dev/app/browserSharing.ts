import type { Sharing } from '../../src/platform/platform';

/** Stands in for the phone's share sheet with a dialog that shows what would be shared. */
function showSheet(title: string, content: string): Promise<boolean> {
  const sheet = document.createElement('dialog');
  sheet.ariaLabel = 'Share sheet';
  sheet.style.cssText = 'width: 80vw; border: 0; border-radius: 16px; font: 14px system-ui';
  sheet.innerHTML = `<h3></h3><pre style="max-height: 50vh; overflow: auto"></pre>
    <form method="dialog"><button value="sent">Send</button> <button>Dismiss</button></form>`;
  sheet.children[0]?.append(title);
  sheet.children[1]?.append(content);
  document.body.append(sheet);
  sheet.showModal();
  return new Promise((resolve) => {
    sheet.onclose = () => {
      sheet.remove();
      resolve(sheet.returnValue === 'sent');
    };
  });
}

export const browserSharing: Sharing = {
  shareText: (text) => showSheet('Text', text),
  shareFile: ({ name, content }) => showSheet(name, content),
};
