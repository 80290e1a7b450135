-- A revenue day as revision 0014 stores it.
WITH location AS (
    INSERT INTO location (id, entity_id, name, active, version)
    VALUES (gen_random_uuid(), :entity_id, 'Harbour', true, 1)
    RETURNING id
), revenue_type AS (
    INSERT INTO revenue_type (
        id, entity_id, name, account_number, position, is_archived, vat_rate, is_sales, version
    )
    VALUES (gen_random_uuid(), :entity_id, 'Kitchen', '3000', 0, false, 8.1, true, 1)
    RETURNING id
), revenue_day AS (
    INSERT INTO revenue_day (
        id, entity_id, location_id, date, sales_amount, entered_by, is_imported, version
    )
    SELECT gen_random_uuid(), :entity_id, id, '2027-02-14', 250, :user_id, true, 1 FROM location
    RETURNING id
)
INSERT INTO revenue_line (
    id, revenue_day_id, revenue_type_id, position, kind, type_name, amount, is_sales, is_cash
)
SELECT gen_random_uuid(), revenue_day.id, revenue_type.id, 0, 'revenue', 'Kitchen', 250, true, false
FROM revenue_day, revenue_type;
