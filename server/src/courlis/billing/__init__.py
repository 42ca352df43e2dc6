"""Plans, entitlements and monthly allowances."""
