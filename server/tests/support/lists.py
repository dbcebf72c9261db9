def list_names(client, path, **query):
    """Return the names or titles on the first page of a list."""
    response = client.get(path, **query)
    assert response.status_code == 200
    return [item.get("name") or item["title"] for item in response.json["items"]]


def list_notification_kinds(client):
    return [notification["kind"] for notification in client.get("/notifications").json["items"]]
