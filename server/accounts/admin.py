from typing import Any

from allauth.account.models import EmailAddress
from allauth.socialaccount.models import SocialAccount, SocialApp, SocialToken
from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.http import HttpRequest
from knox.models import AuthToken

from accounts.models import User
from common.errors import ThrottledError
from common.throttling import enforce_rate_limit


class ThrottledLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        email = self.cleaned_data.get("username", "").lower()
        try:
            enforce_rate_limit(f"admin_login:{email}", limit=10, window_seconds=15 * 60)
        except ThrottledError as error:
            raise ValidationError(error.message) from error
        return super().clean()


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    list_display = ["email", "display_name", "is_curator", "is_active", "created_at"]
    list_filter = ["is_curator", "is_active"]
    search_fields = ["email", "display_name"]
    ordering = ["-created_at"]
    fields = ["email", "created_at", "display_name", "is_curator", "is_active"]
    readonly_fields = ["email", "created_at"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        # Only DELETE /account returns the places of other members to them.
        return False


admin.site.login_form = ThrottledLoginForm
# The libraries' own pages would let an operator sign in as any user.
admin.site.unregister([AuthToken, EmailAddress, SocialAccount, SocialApp, SocialToken])
