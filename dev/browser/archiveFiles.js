/** Holds the archive in memory, and saves it as a browser download. */
export function createBrowserArchiveFiles() {
  let objectUrl = null;

  return {
    async writeArchive(byteStream, fileName, onProgress) {
      const chunks = [];
      let byteCount = 0;
      await byteStream.pipeTo(
        new WritableStream({
          write(chunk) {
            chunks.push(chunk);
            byteCount += chunk.byteLength;
            onProgress(byteCount);
          }
        })
      );
      objectUrl = URL.createObjectURL(new Blob(chunks, { type: "application/zip" }));
      return { name: fileName, size: byteCount, uri: objectUrl };
    },

    getAvailableByteCount: () => Infinity,

    async saveArchive({ name, uri }) {
      Object.assign(document.createElement("a"), { href: uri, download: name }).click();
      return "saved";
    },

    deleteTemporaryArchives() {
      if (objectUrl !== null) URL.revokeObjectURL(objectUrl);
      objectUrl = null;
    },

    pickArchive: () =>
      new Promise((resolve) => {
        const input = Object.assign(document.createElement("input"), {
          type: "file",
          accept: ".zip"
        });
        input.addEventListener("change", () => resolve(input.files[0]));
        input.addEventListener("cancel", () => resolve(null));
        input.click();
      }),

    async uploadArchive(archive, { url, headers, signal, onProgress }) {
      const response = await fetch(url, { method: "POST", headers, signal, body: archive });
      onProgress(archive.size);
      return { status: response.status, body: await response.text() };
    }
  };
}
