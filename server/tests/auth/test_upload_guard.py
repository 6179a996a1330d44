from tests.support.workflow import read_error


async def test_anonymous_upload_is_refused_before_its_body_is_read(anonymous):
    read_chunks = []

    async def generate_body():
        read_chunks.append(b"--boundary--")
        yield read_chunks[-1]

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}
    response = await anonymous.post("/media", content=generate_body(), headers=headers)

    assert (read_error(response), read_chunks) == ((401, "unauthenticated"), [])
