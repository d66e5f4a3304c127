DROP TABLE suggestion_pages, products;
