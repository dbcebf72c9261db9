REASON = "The documents do not match."


def send_decision(client, path, outcome, **values):
    return client.post(f"{path}/decision", {"version": 1, "outcome": outcome, "reason": REASON, **values})


def decide_report(client, report, outcome, **values):
    return send_decision(client, f"/moderation/reports/{report.case_id}", outcome, **values)


def get_case(client, report):
    return client.get(f"/moderation/reports/{report.case_id}").json


def list_decisions(client, **query):
    return client.get("/moderation/decisions", **query).json["items"]
