"""Pure functions, which import neither Flask nor SQLAlchemy."""
