from apiflask import APIBlueprint

from courlis.auth.current_user import get_current_user
from courlis.core.route_access import API_PREFIX
from courlis.crm.models import Deal
from courlis.insights.figures import measure_mail_activity, summarize_won_months
from courlis.insights.pipeline import build_pipeline, summarize_stages
from courlis.insights.schemas import InsightsResponse, PipelineQuery, PipelineResponse

blueprint = APIBlueprint("insights", __name__, url_prefix=API_PREFIX)


@blueprint.get("/pipeline")
@blueprint.input(PipelineQuery, location="query")
@blueprint.output(PipelineResponse)
def get_pipeline(query_data: PipelineQuery) -> PipelineResponse:
    return build_pipeline(get_current_user(), query_data)


@blueprint.get("/insights")
@blueprint.output(InsightsResponse)
def get_insights() -> InsightsResponse:
    user = get_current_user()
    return InsightsResponse(
        stages=summarize_stages(Deal.user_id == user.id),
        won_by_month=summarize_won_months(user),
        mail=measure_mail_activity(user),
    )
