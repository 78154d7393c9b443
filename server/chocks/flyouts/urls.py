from django.urls import path

from chocks.flyouts import views

urlpatterns = [
    path("fly-outs", views.FlyOutListView.as_view()),
    path("fly-outs/join", views.JoinFlyOutView.as_view()),
    path("fly-outs/<uuid:fly_out_id>", views.FlyOutView.as_view()),
    path("fly-outs/<uuid:fly_out_id>/aircraft", views.FlyOutAircraftView.as_view()),
    path("fly-outs/<uuid:fly_out_id>/members/<uuid:member_id>", views.FlyOutMemberView.as_view()),
]
