from ortak.reports import services
from tests.support.factories import create_user


def create_report(target_type, target_id, reporter=None, reason="spam", **values):
    return services.create_report(
        reporter or create_user(), target_type=target_type, target_id=target_id, reason=reason, **values
    )


def send_report(client, target_type, target_id, **values):
    return client.post("/reports", {"targetType": target_type, "targetId": str(target_id), "reason": "spam", **values})
