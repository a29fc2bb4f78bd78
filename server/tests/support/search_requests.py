def ask_question(client, question="かき氷を食べたのはいつ?", **fields):
    return client.post("/search", json={"question": question, **fields})


def get_searches_left(client):
    return client.get("/account").json["searchesLeftToday"]


def list_history(client):
    return client.get("/search/history").json["queries"]
