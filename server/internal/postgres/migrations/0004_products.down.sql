DROP TABLE suggestion_views, products;
