import json
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile, ZipInfo


def export_files(client):
    """Return the content of each file in the client's archive, by path."""
    with ZipFile(BytesIO(client.get("/archive").data)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


def build_zip(files, compression=ZIP_DEFLATED):
    output = BytesIO()
    with ZipFile(output, "w") as archive:
        for path, content in files.items():
            archive.writestr(ZipInfo(path), content, compression)
    return output.getvalue()


def post_archive(client, content):
    return client.post("/archive", data=content, content_type="application/zip")


def import_files(client, files):
    return post_archive(client, build_zip(files))


def read_manifest(files):
    return json.loads(files["entries.json"])
