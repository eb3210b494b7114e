/** @type {typeof import('./sharing.js').shareText} */
export async function shareText(title, text) {
  // A phone's browser has the share sheet. Most desk browsers have not, and save a file.
  if (navigator.share) {
    return navigator.share({ title, text }).catch((error) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = `${title}.txt`;
  link.click();
}
