"""Stand-ins for the outside data services. Their data is invented, and the app labels it so."""
