from tests.support.api import get_body


def build_approval(approvers, documents=(), **overrides):
    return {
        "title": "Tax return 2026",
        "type": "tax_return",
        "document_ids": [document["id"] for document in documents],
        "approver_ids": [approver.user_id for approver in approvers],
        **overrides,
    }


def create_approval(client, approvers, documents=(), **overrides):
    return get_body(client.post("/approvals", **build_approval(approvers, documents, **overrides)))


def put_approval(client, approval, approvers, documents=(), **overrides):
    body = build_approval(approvers, documents, version=approval["version"], **overrides)
    return client.put(f"/approvals/{approval['id']}", **body)


def post_decision(client, approval, decision="approved", **values):
    return client.post(f"/approvals/{approval['id']}/decisions", decision=decision, **values)


def get_history(client, approval):
    return get_body(client.get(f"/approvals/{approval['id']}/history"))
