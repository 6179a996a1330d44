"""Fault tests against the production server. `npm run test:stress` runs them with pytest."""
