from fastapi import APIRouter
from fastapi.responses import PlainTextResponse

from couplet.billing.features import Tier
from couplet.billing.tokens import TierToken, issue_tier_token
from couplet.context import ContextDependency
from couplet.schemas import ApiModel, UtcTime
from dev.accounts.fakes import create_fake_mailer
from dev.billing.router import router as store_router

router = APIRouter(prefix="/dev")
router.include_router(store_router)


class TokenRequest(ApiModel):
    tier: Tier
    expires_at: UtcTime | None = None


@router.post("/token")
async def create_tier_token(request: TokenRequest, context: ContextDependency) -> TierToken:
    """Issue a tier token without a purchase, for the app's fake Billing."""
    return issue_tier_token(context, request.tier, request.expires_at)


@router.get("/mail", response_class=PlainTextResponse)
def read_mail(context: ContextDependency, recipient: str | None = None) -> str:
    """Show what the local SMTP server has received, newest first."""
    mails = create_fake_mailer(context.settings).read_mails()
    texts = [
        f"To: {mail.recipient}\nSubject: {mail.subject}\n\n{mail.text}"
        for mail in mails
        if recipient in (None, mail.recipient)
    ]
    return "\n----\n\n".join(texts) or "No mail yet."
