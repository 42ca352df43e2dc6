"""The pages and routes under `/dev`. Each `*_routes` module has a `blueprint`."""
